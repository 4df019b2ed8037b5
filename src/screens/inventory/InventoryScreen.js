export const InventoryScreen = () => null;
