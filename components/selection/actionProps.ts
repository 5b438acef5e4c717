/** The props of each action in the selection bar. */
export type SelectionActionProps = {
  /** In the order they were selected. May be empty. */
  itemIds: string[];
  /** Leaves select mode, which unmounts the action. */
  onDone: () => void;
};
