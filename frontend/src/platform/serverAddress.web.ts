/** The website is served by the API's own server. */
export const SERVER_ADDRESS: string = window.location.origin;
