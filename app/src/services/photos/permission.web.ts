// A browser's file chooser needs no permission, so there is none to change.

export const mayUse = async () => true;

export const showAppSettings = async () => {};
