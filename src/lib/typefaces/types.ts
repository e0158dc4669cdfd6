export interface FontFile {
    readonly family: string;
    /** A bundled asset: its number on a phone, and its address in a browser. */
    readonly source: number | string;
}

export interface FallbackFont extends FontFile {
    /** The characters that call for it. */
    readonly covers: RegExp;
}
