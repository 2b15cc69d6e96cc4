/** A phone runs one copy of the app, so it is always the only writer. See the web twin. */
export async function becomeOnlyWriter() {}
