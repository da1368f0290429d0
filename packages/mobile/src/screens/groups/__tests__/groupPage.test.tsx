import { asSinglePage, MAX_POST_PHOTOS } from '@softpedal/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { POST_ID, samplePost } from '../../../../dev/testing/records/groups';
import { RIDE_ID, TOM } from '../../../../dev/testing/records/rides';
import { press, type } from '../../../../dev/testing/showApp';
import {
  AS_MEMBER,
  GROUP_PATH,
  showGroup,
} from '../../../../dev/testing/showGroup';
import { MAYA } from '../../../../dev/testing/testPhone';
import { selectUnsentEntries } from '../../../store/outbox';

const POSTING = `POST ${GROUP_PATH}/posts`;

async function postPhoto() {
  await press('New post');
  await press('Camera');
  await type('Caption', 'Top of the hill');
  await press('Post');
}

test('a post made with no signal waits in the feed, then follows its photo', async () => {
  const { server, world, clock } = await showGroup();
  server.on(/^POST/, {});
  await screen.findByText('No posts yet');
  await act(async () => world.set({ airplaneMode: true }));
  await postPhoto();
  await screen.findByText('Waiting to send');

  await act(async () => world.set({ airplaneMode: false }));
  await act(() => clock.skip(0));
  const sent = server.calls
    .map(({ route }) => route)
    .filter(route => route.startsWith('POST'));
  expect(sent).toEqual(['POST /media', POSTING]);
});

test('a post whose photo has no room offers more storage', async () => {
  const { server } = await showGroup();
  server.on('POST /media', new Refusal('tier_limit'));
  await postPhoto();
  expect(await screen.findByText('Get more storage')).toBeOnTheScreen();
});

test('discarding a refused post sends nothing and empties the outbox', async () => {
  const { server, runtime } = await showGroup();
  server.on('POST /media', new Refusal('photo_too_large'));
  await postPhoto();
  await screen.findByText('Not sent');
  await press('Discard post');
  expect(server.callsTo(POSTING)).toEqual([]);
  expect(selectUnsentEntries(runtime.store.getState())).toEqual([]);
});

test('a post names its refused photo, and goes without it', async () => {
  const { runtime, server } = await showGroup();
  runtime.device.photos.take.mockResolvedValueOnce({
    uri: 'file:///first.jpg',
  });
  const answers = [{}, new Refusal('photo_too_large')];
  server.on('POST /media', () => answers.shift());
  await press('New post');
  await press('Camera');
  await press('Camera');
  await press('Post');
  await press('Leave out photo 2');
  const [accepted] = server.callsTo('POST /media');
  expect(server.callsTo(POSTING)).toMatchObject([
    { body: { mediaIds: [accepted.body.get('id')] } },
  ]);
});

test('the library offers as many photos as a post has room for', async () => {
  const { runtime } = await showGroup();
  const { pickSeveral } = runtime.device.photos;
  pickSeveral.mockResolvedValue('cancelled');
  await press('New post');
  await press('Camera');
  await press('Library');
  expect(pickSeveral).toHaveBeenCalledWith(MAX_POST_PHOTOS - 1);
});

test('the viewer opens on the photo that was pressed', async () => {
  await showGroup({}, { posts: [samplePost({ mediaIds: ['a', 'b', 'c'] })] });
  await press('Photo 2 of 3');
  expect(await screen.findByText('Photo 2 of 3')).toBeOnTheScreen();
});

test('the viewer says when a photo cannot be downloaded', async () => {
  const posts = [samplePost({ mediaIds: ['a'] })];
  const { disk, runtime } = await showGroup({}, { posts });
  await screen.findByText('What a morning');
  runtime.device.files.download = async () => 404;
  disk.files.clear();
  await press('Photo 1 of 1');
  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
});

test("a shared ride opens its author's track", async () => {
  const track = { distanceM: 400, movingSeconds: 60, gainM: 0, lines: [] };
  const post = samplePost({
    rideId: RIDE_ID,
    ride: { title: 'Mill loop', track },
  });
  const { server } = await showGroup({}, { posts: [post] });
  await press(/Mill loop/);
  await waitFor(() =>
    expect(
      server.callsTo(`GET /rides/${RIDE_ID}/tracks/${TOM.id}`)
    ).not.toEqual([])
  );
});

test('a report names the post and the reason', async () => {
  const { server } = await showGroup(AS_MEMBER, { posts: [samplePost()] });
  server.on('POST /reports', {});
  await press('Post options');
  await press('Report post');
  await press('Spam or a scam', 'radio');
  await press('Send report');
  await screen.findByText(/report was sent/);
  expect(server.callsTo('POST /reports')).toMatchObject([
    { body: { kind: 'post', targetId: POST_ID, reason: 'spam' } },
  ]);
});

test("a member is not offered Delete on someone else's post", async () => {
  await showGroup(AS_MEMBER, { posts: [samplePost()] });
  await press('Post options');
  await screen.findByText('Report post');
  expect(screen.queryByText('Delete post')).toBeNull();
});

test("an admin takes down someone else's post", async () => {
  const { server } = await showGroup({}, { posts: [samplePost()] });
  server.on(`DELETE /posts/${POST_ID}`, () => {
    server.on(`GET ${GROUP_PATH}/posts`, asSinglePage([]));
    return {};
  });
  await press('Post options');
  await press('Delete post');
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('the goal and each contribution show in whole miles', async () => {
  const { server } = await showGroup({}, { user: { ...MAYA, units: 'mi' } });
  server.on(`GET ${GROUP_PATH}/goal`, {
    goalKm: 500,
    totalKm: 100,
    myKm: 0,
    contributions: asSinglePage([{ rider: TOM, km: 32.6 }]),
  });
  await press('Goals', 'tab');
  expect(await screen.findByText('of 311 mi')).toBeOnTheScreen();
  expect(screen.getByText('20 mi')).toBeOnTheScreen();
});

test("my distance does not read as more than the group's", async () => {
  const { server } = await showGroup();
  server.on(`GET ${GROUP_PATH}/goal`, {
    goalKm: 10,
    totalKm: 9.8,
    myKm: 9.8,
    contributions: asSinglePage([{ rider: MAYA, km: 9.8 }]),
  });
  await press('Goals', 'tab');
  expect(
    await screen.findByText('1 km to go. You rode 9 km.')
  ).toBeOnTheScreen();
});

test('the page closes to a rider who is removed while reading it', async () => {
  const { server } = await showGroup(AS_MEMBER, { posts: [samplePost()] });
  await screen.findByText('What a morning');
  server.on(`GET ${GROUP_PATH}`, new Refusal('not_found'));
  await act(async () =>
    server.sockets.broadcast({ type: 'changed', topics: ['groups'] })
  );
  await screen.findByText('This is no longer available.');
  expect(screen.queryByText('What a morning')).toBeNull();
});

test('leaving returns to the list of groups', async () => {
  const { server } = await showGroup(AS_MEMBER);
  server.on(`POST ${GROUP_PATH}/leave`, {});
  server.on('GET /groups', asSinglePage([]));
  await press('About this group');
  await press('Leave group');
  expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
});
