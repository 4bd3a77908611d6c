export function addPlacesCommands() {}
