export const closures = {};
