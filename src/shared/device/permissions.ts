export type PermissionName = 'camera' | 'contacts' | 'bluetooth';

export interface Permissions {
  /** Whether it is granted. Never shows a prompt. */
  check(name: PermissionName): Promise<boolean>;
  /** Prompts where the system still allows it, and tells whether it is granted. */
  request(name: PermissionName): Promise<boolean>;
  /** Opens Parchi's page in the phone's settings. */
  openSettings(): Promise<void>;
}
