// Loaded when the first file is opened: the spreadsheet library comes with it.
export { priceImporter } from './prices/preview';
export { scheduleImporter } from './schedule/preview';
