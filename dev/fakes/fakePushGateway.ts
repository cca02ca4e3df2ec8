import type {PushGateway, PushMessage, Unsubscribe} from '../../src/platform/platformServices';
import {ListenerSet} from './listenerSet';

export class FakePushGateway implements PushGateway {
  /** The outcome of `register`: a token, null, or an error to reject with. */
  registration: string | null | Error = 'fake-push-token';

  private readonly handlers = new ListenerSet<PushMessage>();

  async register(): Promise<string | null> {
    if (this.registration instanceof Error) {
      throw this.registration;
    }
    return this.registration;
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    return this.handlers.subscribe(handler);
  }

  emitMessages(...messages: PushMessage[]): void {
    messages.forEach(message => this.handlers.emit(message));
  }
}
