import { createTracker } from './analytics';

test('events reach the sender only while analytics is allowed', () => {
  const events = [];
  let isEnabled = true;
  const track = createTracker(
    () => isEnabled,
    (name, props) => void events.push([name, props]),
  );
  track('first', { mode: 'era' });
  isEnabled = false;
  track('second', {});
  expect(events).toEqual([['first', { mode: 'era' }]]);
});

test('a sender that throws or rejects is not noticed, and not tried again', async () => {
  const send = jest
    .fn()
    .mockRejectedValueOnce(new Error('offline'))
    .mockImplementation(() => {
      throw new Error('broken');
    });
  const track = createTracker(() => true, send);
  track('first', {});
  track('second', {});
  await new Promise((resolve) => setTimeout(resolve, 10));
  expect(send).toHaveBeenCalledTimes(2);
});
