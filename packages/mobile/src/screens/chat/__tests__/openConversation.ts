// Opens the app on a group's channel, in which Tom has asked a question.

import { screen } from '@testing-library/react-native';
import {
  CHANNEL_ID,
  CHANNEL_PATH,
  chatServer,
  sampleMessage,
} from '../../../../dev/testing/records/chat';
import { showApp } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';

export const LINK = `softpedal://chat/${CHANNEL_ID}`;
export const SEND = `POST ${CHANNEL_PATH}/messages`;
export const QUESTION = sampleMessage(1, { body: 'Usual loop?' });

export async function openConversation(server = chatServer([QUESTION])) {
  const phone = await startSignedInPhone({ server });
  await showApp(phone, LINK);
  await screen.findByLabelText('Message');
  return phone;
}
