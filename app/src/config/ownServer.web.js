/** The server that sent the page also serves the API. */
export const ownServerAddress = () => window.location.origin;
