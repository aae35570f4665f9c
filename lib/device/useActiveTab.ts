export interface ActiveTab {
  /** Which tab may use the stored data. Null until the browser has answered. */
  active: 'this' | 'another' | null;
  takeOver: () => void;
}

/** A phone runs one copy of the app. */
export function useActiveTab(): ActiveTab {
  return { active: 'this', takeOver: () => {} };
}
