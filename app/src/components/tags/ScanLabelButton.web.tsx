/** In a browser the ID is typed. */
export const ScanLabelButton = () => null;
