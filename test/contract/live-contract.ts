import { EventEmitter, once } from 'node:events';

import type { Socket } from '@/services/services';

import type { Backend } from './backends';
import { Phone } from './phone';

export function describeLiveContract(getBackend: () => Backend): void {
  describe('live socket', () => {
    let admin: Phone;
    let socket: Socket;

    /** The result emits `message` and `close`. */
    function connectSocket(token: string): EventEmitter {
      const events = new EventEmitter();
      const { url, openSocket } = getBackend();
      socket = openSocket(`${url.replace('http', 'ws')}/sync/live`, {
        onOpen: () => socket.send(JSON.stringify({ token })),
        onMessage: (text) => events.emit('message', JSON.parse(text)),
        onClose: (code) => events.emit('close', code),
      });
      return events;
    }

    beforeEach(async () => {
      admin = await Phone.createStockedOffice(getBackend());
    });

    afterEach(() => socket.close());

    it('sends the revision at once, and again after a change', async () => {
      const events = connectSocket(admin.session.token);
      expect(await once(events, 'message')).toEqual([{ revision: expect.any(Number) }]);

      const [messages, { results }] = await Promise.all([
        once(events, 'message'),
        admin.push(admin.buildTicket()),
      ]);
      expect(messages).toEqual([{ revision: results[0]?.acceptedRevision }]);
    });

    it('closes with 4401 for a bad token', async () => {
      expect(await once(connectSocket('unknown-token'), 'close')).toEqual([4401]);
    });

    it('closes with 4401 when its staff member is deactivated', async () => {
      const { token, staff } = (await admin.addStaffPhone('guard')).session;
      const events = connectSocket(token);
      await once(events, 'message');

      const closure = once(events, 'close');
      await admin.client.patch(`/staff/${staff.uid}`, { active: false });
      expect(await closure).toEqual([4401]);
    });
  });
}
