export function addSpotsCommands() {}
