/** The seam for a push vendor. Alerts are local notifications, so the app ships without one. */
export interface PushGateway {
  /** Called after sign-in. */
  register(userId: string): Promise<void>;
  /** Called when the session ends. */
  unregister(): Promise<void>;
}
