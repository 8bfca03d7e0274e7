/** A browser's back button follows its history. */
export function useBackButton() {}
