/** `inactive` covers the app switcher, Control Center and system prompts such as Face ID. */
export type AppStatus = 'active' | 'inactive' | 'background';

export type AppStateService = {
  getStatus(): AppStatus;
  /** Returns the unsubscribe function. */
  subscribe(listener: (status: AppStatus) => void): () => void;
};
