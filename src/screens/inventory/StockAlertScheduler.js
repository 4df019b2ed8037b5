export const StockAlertScheduler = () => null;
