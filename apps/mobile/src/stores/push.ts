import type { PushData, PushSettings } from '@coursemate/contract';
import { reaction, runInAction } from 'mobx';
import type { PushPermission } from '../platform/push/device-push';
import { makeStore } from './shared/make-store';
import { Resource } from './shared/resource';
import type { Scope } from './shared/scope';
import { SyncTask } from './shared/sync-task';

const OFFERED_KEY = 'pushOffered';

interface Screens {
  open(target: PushData): void;
  isShowing(target: PushData): boolean;
}

/** Notifications outside the app. Nothing else depends on whether they work. */
export class Push {
  /** Undefined until the device has said. */
  permission: PushPermission | undefined = undefined;
  readonly settings: Resource<PushSettings>;
  private wasOffered = true;
  private tokenChanges = 0;
  private sent: { token: string; tokenChanges: number } | undefined = undefined;
  /** Switches that were tapped, until the server has agreed or refused. */
  private wanted: Partial<PushSettings> = {};
  private readonly scope: Scope;
  private readonly register: SyncTask;

  constructor(scope: Scope) {
    this.scope = scope;
    this.settings = new Resource(scope, {
      cacheKey: 'pushSettings',
      fetch: () => scope.api.getPushSettings(),
    });
    this.register = new SyncTask(scope, () => this.sendToken());
    makeStore(this);
  }

  /** Whether to suggest turning them on. One answer, either way, ends that on this device. */
  get shouldOffer(): boolean {
    return this.permission === 'askable' && !this.wasOffered;
  }

  isOn(name: keyof PushSettings): boolean {
    return this.wanted[name] ?? this.settings.value?.[name] ?? false;
  }

  /** Call once there are screens to open. It never prompts. Returns a function that stops it. */
  start(screens: Screens): () => void {
    const { network, platform, userId } = this.scope;
    const stops = [
      platform.push.watch({
        onTap: (data) => data.userId === userId && screens.open(data),
        shouldShow: (data) => data.userId === userId && !screens.isShowing(data),
        onNewToken: () => this.tokenChanged(),
      }),
      // The student may be back from the system's settings.
      reaction(
        () => network.active,
        () => void this.register.run(),
        { fireImmediately: true },
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Shows the system's prompt. */
  async ask(): Promise<void> {
    await this.scope.platform.push.ask();
    await this.endOffer();
    await this.register.run();
  }

  endOffer(): Promise<void> {
    this.wasOffered = true;
    return this.scope.platform.preferences.set(OFFERED_KEY, 'yes');
  }

  /** Shows at once, and goes back if the server could not be told. */
  async toggle(name: keyof PushSettings): Promise<void> {
    if (this.wanted[name] !== undefined) return;
    const body = { [name]: !this.isOn(name) };
    this.wanted = { ...this.wanted, ...body };
    try {
      this.settings.set(await this.scope.api.updatePushSettings({ body }));
    } finally {
      runInAction(() => (this.wanted = { ...this.wanted, [name]: undefined }));
    }
  }

  private tokenChanged(): void {
    this.tokenChanges += 1;
    void this.register.run();
  }

  private async sendToken(): Promise<void> {
    const { api, platform } = this.scope;
    const permission = await platform.push.permission();
    const offered = await platform.preferences.get(OFFERED_KEY);
    runInAction(() => {
      this.permission = permission;
      this.wasOffered = offered !== null;
    });
    const { sent, tokenChanges } = this;
    if (permission !== 'granted' || sent?.tokenChanges === tokenChanges) return;
    const token = await platform.push.token();
    if (!token) return;
    if (token !== sent?.token) await api.setPushToken({ body: { token } });
    runInAction(() => (this.sent = { token, tokenChanges }));
  }
}
