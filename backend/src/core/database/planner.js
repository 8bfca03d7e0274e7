export const PLANNER_SETTINGS = [
  // Compiling a query costs more than any of ours takes to run.
  'jit=off',
  // The default stands for a spinning disk, and has a region's people found by reading everyone.
  'random_page_cost=1.1',
];

/** A statement that holds this is planned for its values each time. */
export const PLAN_ANEW = '/* plan anew */';
