const still = () => {};

export const haptics = { tick: still, success: still, error: still };
