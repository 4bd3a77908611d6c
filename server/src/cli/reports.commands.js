export function addReportsCommands() {}
