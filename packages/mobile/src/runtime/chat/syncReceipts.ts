// Tells the server which messages have reached this phone, and which were read.

import { isAnyOf } from '@reduxjs/toolkit';
import { MAX_RECEIPTS } from '@softpedal/shared';
import { createBatchSender } from '../../helpers/async/batchSender';
import { isRetryable, toFailure } from '../../helpers/failure';
import { createSerialQueue } from '../../helpers/async/serialQueue';
import { chatApi, selectThreads } from '../../services/chat';
import type { Core } from '../../services/core';
import { selectMyId } from '../../store/account';
import {
  messagesRead,
  readReported,
  selectUnsentReads,
  type Receipt,
} from '../../store/chat/chat';
import { connected } from '../../store/connection';
import { messageArrived } from '../../store/frames';

function reportDeliveries({ device, http, listen, store }: Core): void {
  const sendReceipts = createBatchSender<Receipt>(MAX_RECEIPTS, receipts =>
    http
      .request({
        method: 'POST',
        url: '/channels/delivered',
        data: { receipts },
      })
      .catch(device.log.errorIn('report deliveries'))
  );

  listen({
    actionCreator: messageArrived,
    effect({ payload: { channelId, senderId, seq } }) {
      if (senderId !== selectMyId(store.getState()))
        void sendReceipts({ channelId, seq });
    },
  });
  // This covers what came while the socket was down, and receipts that were lost.
  listen({
    matcher: chatApi.endpoints.listThreads.matchFulfilled,
    effect() {
      const owed = selectThreads(store.getState())
        .filter(({ lastSeq, receivedSeq }) => lastSeq > receivedSeq)
        .map(({ id, lastSeq }) => ({ channelId: id, seq: lastSeq }));
      void sendReceipts(...owed);
    },
  });
}

function reportReading({ device, http, listen, store }: Core): void {
  const inTurn = createSerialQueue();

  async function sendUnsent(): Promise<void> {
    for (const read of selectUnsentReads(store.getState())) {
      const url = `/channels/${read.channelId}/read`;
      try {
        await http.request({ method: 'PUT', url, data: { seq: read.seq } });
      } catch (error) {
        device.log.error('report reading', error);
        if (isRetryable(toFailure(error))) return;
      }
      store.dispatch(readReported(read));
    }
  }

  listen({
    matcher: isAnyOf(messagesRead, connected),
    effect: () => inTurn(sendUnsent),
  });
}

export function syncReceipts(core: Core): void {
  reportDeliveries(core);
  reportReading(core);
}
