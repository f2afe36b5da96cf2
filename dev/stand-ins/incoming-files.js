/** No other app can open a file in a stand-in. */
export const incomingFiles = {subscribe: () => () => {}};
