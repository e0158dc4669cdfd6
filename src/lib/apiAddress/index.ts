/** Where the API is. Null only in a development build with none set, which uses the stand-ins. */
export const apiAddress: string | null =
    process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '') || (__DEV__ ? null : '');
