export type Unsubscribe = () => void;

/** The read side of a Zustand store. Only the service that owns the store writes to it. */
export interface ReadonlyStore<State> {
  getState(): State;
  getInitialState(): State;
  subscribe(
    listener: (state: State, previousState: State) => void,
  ): Unsubscribe;
}
