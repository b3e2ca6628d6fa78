export const nutrition = {};
