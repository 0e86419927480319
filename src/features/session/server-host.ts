/** The host and port of `serverUrl`, which is the part that tells users whose server it is. */
export const getServerHost = (serverUrl: string) => new URL(serverUrl).host;
