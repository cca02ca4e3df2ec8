import {
  addCalendarDays,
  getCalendarDate,
  getEndOfDay,
  MINUTES_PER_DAY,
} from '@gallihaat/models/calendar';
import type {JoinedGroup} from '@gallihaat/models/group';
import type {OfferTerms} from '@gallihaat/models/offer';
import {randomUUID} from 'node:crypto';
import {saveImage} from '../../server/src/modules/media/media.service';
import {getCyclicElement} from '../cyclicElement';
import {KOTHRUD} from '../sampleLocation';
import {renderCoverPicture} from './samplePictures';
import {setClockBack, type SeedServer, type SeedUser} from './seedClient';
import type {SeededStore} from './seedStores';

const OFFER_DAY_COUNT = 60;
const MINUTES_BETWEEN_POSTS = 173;

interface SamplePost {
  text: string;
  /** The Fluent Emoji icons of each picture. */
  pictures?: string[][];
  offer?: Omit<OfferTerms, 'id'>;
  /** Alternating comments of a reader and the author. */
  comments?: string[];
}

const STORE_POSTS: (SamplePost & {storeIndex: number})[] = [
  {
    storeIndex: 0,
    text: 'New-crop basmati and jowar came in this morning.',
    pictures: [['sheaf-of-rice', 'cooked-rice', 'beans']],
    comments: ['Do you have 5 kg bags?', 'Yes, 5 kg and 10 kg. Home delivery is free.'],
  },
  {
    storeIndex: 0,
    text: "Fill the month's ration with us and save.",
    offer: {kind: 'percent', value: 10, minOrderMinor: 50_000},
  },
  {
    storeIndex: 1,
    text: 'आज ताजे मटार, गाजर आणि पालक आले आहेत. लवकर या!',
    pictures: [['pea-pod'], ['carrot'], ['leafy-green']],
    comments: ['एक किलो मटार बाजूला ठेवा.', 'ठेवले ताई.'],
  },
  {
    storeIndex: 4,
    text: 'सणासाठी ताजे पेढे आणि काजू कतली.',
    pictures: [['moon-cake'], ['candy']],
    offer: {kind: 'flat', value: 5000, minOrderMinor: 60_000},
  },
  {
    storeIndex: 6,
    text: 'Wedding season sale on Paithani and cotton sarees.',
    pictures: [['sari', 'peacock', 'womans-clothes']],
    offer: {kind: 'percent', value: 15, minOrderMinor: 200_000},
  },
];

const SOCIETY_POSTS: SamplePost[] = [
  {text: 'गुरुवारी सकाळी 10 ते 4 पाणी बंद राहील. आधीच भरून ठेवा.', comments: ['कळवल्याबद्दल धन्यवाद!']},
  {
    text: 'The terrace garden is in bloom. Come and take a cutting on Sunday.',
    pictures: [['hibiscus'], ['sunflower'], ['potted-plant'], ['rose']],
  },
  {
    text: 'Can anyone recommend a tiffin for my parents? Less oil and not spicy.',
    comments: ['Annapurna is very good, and they deliver by noon.', 'Thank you, ordering today.'],
  },
];

async function publishPost(
  {clock, context}: SeedServer,
  [author, reader]: [SeedUser, SeedUser],
  target: {storeId: string} | {groupId: string},
  {text, pictures = [], offer, comments = []}: SamplePost,
): Promise<void> {
  clock.advanceMinutes(MINUTES_BETWEEN_POSTS);
  const id = randomUUID();
  const lastDate = addCalendarDays(getCalendarDate(clock.getTimestamp()), OFFER_DAY_COUNT);
  const photoUrls = await Promise.all(
    pictures.map((iconNames, index) =>
      saveImage(context, author.id, renderCoverPicture(iconNames, index)),
    ),
  );
  await author.sendRequest('POST', '/posts', {
    id,
    ...target,
    text,
    photoUrls,
    offer: offer && {...offer, expiresAt: getEndOfDay(lastDate)},
  });

  for (const [index, commentText] of comments.entries()) {
    clock.advanceMinutes(7);
    await getCyclicElement([reader, author], index).sendRequest('POST', `/posts/${id}/comments`, {
      id: randomUUID(),
      text: commentText,
    });
  }
}

/** Store posts and offers, a group whose admin is `buyer`, and a nearby one that they can ask to join. */
export async function seedCommunity(
  server: SeedServer,
  stores: SeededStore[],
  buyer: SeedUser,
  neighbours: SeedUser[],
): Promise<void> {
  setClockBack(server, 2 * MINUTES_PER_DAY);
  for (const post of STORE_POSTS) {
    const {id: storeId, seller} = getCyclicElement(stores, post.storeIndex);
    await publishPost(server, [seller, buyer], {storeId}, post);
  }

  const society = await buyer.sendRequest<JoinedGroup>('POST', '/groups', {
    name: 'Sahyadri Society',
    description: 'Notices and recommendations for the residents of wings A to D.',
    ...KOTHRUD,
  });
  const members = neighbours.slice(1);
  for (const member of members) {
    await member.sendRequest('POST', '/groups/join', {inviteCode: society.inviteCode});
  }
  for (const [index, post] of SOCIETY_POSTS.entries()) {
    await publishPost(
      server,
      [getCyclicElement(members, index), buyer],
      {groupId: society.id},
      post,
    );
  }

  const nonMember = getCyclicElement(neighbours, 0);
  await nonMember.sendRequest('POST', `/groups/${society.id}/join-requests`);
  const walkers = await nonMember.sendRequest<JoinedGroup>('POST', '/groups', {
    name: 'कोथरूड मॉर्निंग वॉक',
    description: 'रोज सकाळी सहा वाजता टेकडीवर.',
    lat: KOTHRUD.lat + 0.012,
    lng: KOTHRUD.lng,
  });
  await publishPost(
    server,
    [nonMember, nonMember],
    {groupId: walkers.id},
    {
      text: 'उद्या सहा वाजता मारुती मंदिराजवळ भेटू.',
      pictures: [['deciduous-tree', 'sun', 'running-shoe']],
    },
  );
}
