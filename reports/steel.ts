// The reports of a job's steel, which the app loads together when the first is asked for.
export { bundleTagsReport } from './bundleTags';
export { cuttingSections } from './cutting';
export { CUT_AND_BENT, cutAndBentReport, scheduleReport } from './schedule';
export { scheduleWorkbook } from './scheduleWorkbook';
export { cutAndBentText, stockOrderText } from './steelOrders';
