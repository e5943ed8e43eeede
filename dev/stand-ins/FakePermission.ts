import type { PermissionStatus } from '../../src/shared/platform/permissionStatus';

/** A system permission whose state and dialog answer can be set. */
export class FakePermission {
  /** The status after the system dialog, which only opens while `denied`. */
  requestResult: PermissionStatus = 'granted';
  requestCount = 0;

  constructor(public status: PermissionStatus = 'granted') {}

  getStatus = (): Promise<PermissionStatus> => Promise.resolve(this.status);

  request = (): Promise<PermissionStatus> => {
    this.requestCount += 1;
    if (this.status === 'denied') {
      this.status = this.requestResult;
    }
    return this.getStatus();
  };
}
