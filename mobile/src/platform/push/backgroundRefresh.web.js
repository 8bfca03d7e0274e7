// A closed page runs nothing.
export const defineBackgroundRefresh = () => {};

export const scheduleBackgroundRefresh = async () => {};
