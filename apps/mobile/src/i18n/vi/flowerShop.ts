export const flowerShop = {};
