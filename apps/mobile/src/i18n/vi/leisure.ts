export const leisure = {};
