/** A release build in a browser talks to the server that served it, unless told another. */
export const apiAddress: string | null =
    process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '') ||
    (__DEV__ ? null : location.origin);
