/** Holds the access token. */
export interface Vault {
    read(): Promise<string | null>;
    save(token: string): Promise<void>;
    clear(): Promise<void>;
}
