import { act, screen, userEvent } from '@testing-library/react-native';

import { buildCallAction } from '../../../dev/testing/actionBuilders';
import { speakToApp, waitForMicrophone, waitForSpeech } from '../../../dev/testing/speech';
import { openTalkMode } from '../../../dev/testing/talkMode';

async function proposeCall(contactName, content = 'Shall I make this call?') {
  const { api, adapters } = await openTalkMode();
  api.queueReply({ content, action: buildCallAction(contactName) });

  await speakToApp(adapters, `call ${contactName}`);
  await waitForMicrophone(adapters);
  return { api, adapters };
}

function getActionState(api) {
  return api.rows.messages.find(({ action }) => action).action.state;
}

describe('confirmation', () => {
  it('reads the action back and waits for a short answer', async () => {
    const { api, adapters } = await proposeCall('Sam');

    expect(adapters.speechSynthesis.getSpokenTexts()).toEqual([
      'Call Sam Test (mobile).',
      'Say yes or no.',
    ]);
    expect(adapters.speechRecognition.requests.at(-1).expectsShortAnswer).toBe(true);
    expect(getActionState(api)).toBe('proposed');
  });

  it('speaks the rest of the reply before the read-back', async () => {
    const { adapters } = await proposeCall('Sam', 'It is Friday. Enjoy!\n\nShall I call Sam?');

    await waitForSpeech(adapters, /^It is Friday\. Enjoy! Call Sam Test/);
  });

  it('runs the action on "yes" and speaks the outcome', async () => {
    const { adapters } = await proposeCall('Sam');

    await speakToApp(adapters, 'yes');

    await waitForSpeech(adapters, /I opened the dialer for Sam Test/);
    expect(adapters.dialer.openedNumbers).toEqual(['+12025550143']);
  });

  it('speaks the outcome of the Confirm button too', async () => {
    const { adapters } = await proposeCall('Sam');

    await userEvent.press(screen.getByRole('button', { name: 'Confirm' }));

    await waitForSpeech(adapters, /I opened the dialer for Sam Test/);
  });

  it('cancels the action on "no"', async () => {
    const { api, adapters } = await proposeCall('Sam');

    await speakToApp(adapters, 'no thanks');

    await waitForSpeech(adapters, /Cancelled/);
    expect(getActionState(api)).toBe('cancelled');
  });

  it('sends a qualified yes to the assistant without confirming', async () => {
    const { api, adapters } = await proposeCall('Sam');

    await speakToApp(adapters, 'yes, but make it four');
    await waitForMicrophone(adapters);

    expect(api.rows.messages.at(-2).content).toBe('yes, but make it four');
    expect(getActionState(api)).toBe('proposed');
  });

  it('asks again after each confirmation that fails', async () => {
    const { adapters } = await proposeCall('Sam');
    act(() => adapters.connectivity.setIsOnline(false));

    await speakToApp(adapters, 'yes');
    await speakToApp(adapters, 'yes');

    await waitForSpeech(adapters, /(Say yes or no.*){3}/);
  });
});

describe('choices', () => {
  it('reads out each choice with its position', async () => {
    const { adapters } = await proposeCall('Alex Rivera');

    expect(adapters.speechSynthesis.getSpokenTexts()).toEqual([
      'Which number shall I use for Alex Rivera?',
      '1: Alex Rivera, mobile.',
      '2: Alex Rivera, work.',
    ]);
  });

  it('reads a choice back before running it', async () => {
    const { api, adapters } = await proposeCall('Alex Rivera');

    await speakToApp(adapters, 'the second one');

    await waitForSpeech(adapters, /Call Alex Rivera \(work\)\. Say yes or no/);
    expect(getActionState(api)).toBe('proposed');
  });

  it('dials the choice that was named last', async () => {
    const { adapters } = await proposeCall('Alex Rivera');

    await speakToApp(adapters, 'work');
    await speakToApp(adapters, 'mobile');
    await speakToApp(adapters, 'yes');

    await waitForSpeech(adapters, /I opened the dialer/);
    expect(adapters.dialer.openedNumbers).toEqual(['+12025550117']);
  });

  it('repeats the question on a yes before any choice', async () => {
    const { adapters } = await proposeCall('Alex Rivera');

    await speakToApp(adapters, 'yes');

    await waitForSpeech(adapters, /Which number.*Which number/);
  });

  it('says so when no contact matches', async () => {
    const { adapters } = await proposeCall('Quentin');

    await waitForSpeech(adapters, /^I couldn.t find that contact\.?$/);
  });
});
