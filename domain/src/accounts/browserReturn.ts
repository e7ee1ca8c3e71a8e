/** Where a provider's page posts its answer. */
export const RETURN_ROUTE = "/api/auth/return";
/** Where the server then sends the browser, with the answer in the fragment. */
export const RETURN_ADDRESS = { web: "/signed-in", phone: "gameguidereader://signed-in" };
