export const removeReports = async () => undefined;
