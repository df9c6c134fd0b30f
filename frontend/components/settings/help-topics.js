import { defineText } from '@/locales';

const HOST_TOPICS = [
  {
    icon: 'calendar-outline',
    tone: 'emerald',
    title: defineText('Bring in your bookings'),
    body: defineText(
      'Connect your channel manager in Settings, and stays from Airbnb and Booking.com arrive by themselves. Add a direct booking with + on the calendar.',
    ),
  },
  {
    icon: 'chatbubbles-outline',
    tone: 'blue',
    title: defineText('Write to guests'),
    body: defineText(
      'Each stay has one conversation across all channels. Connect WhatsApp, SMS and email under Sender identities in Settings.',
    ),
  },
  {
    icon: 'flash-outline',
    tone: 'amber',
    title: defineText('Send messages automatically'),
    body: defineText(
      'Turn on a template, and each guest gets it at the right time, in their own language. The library has some ready to use.',
    ),
  },
  {
    icon: 'sparkles-outline',
    tone: 'cyan',
    title: defineText('Plan the cleaning'),
    body: defineText(
      'Every check-out makes a cleaning task. Assign it in Tasks, or give the apartment a default cleaner.',
    ),
  },
  {
    icon: 'people-outline',
    tone: 'violet',
    title: defineText('Choose who sees what'),
    body: defineText(
      'Invite people in Team. A provider sees only their apartments, and no guest contact, documents or messages unless you allow it.',
    ),
  },
  {
    icon: 'notifications-outline',
    tone: 'pink',
    title: defineText('Miss nothing'),
    body: defineText(
      'The bell lists what needs you. While Innlet is closed, alerts reach you by email or SMS; choose them in Settings.',
    ),
  },
];

const PROVIDER_TOPICS = [
  {
    icon: 'today-outline',
    tone: 'emerald',
    title: defineText('Find your next job'),
    body: defineText(
      'Schedule lists the day’s jobs, most urgent first. Open one for its address, door code and checklist. You can take a job that nobody has yet.',
    ),
  },
  {
    icon: 'checkmark-circle-outline',
    tone: 'cyan',
    title: defineText('Finish a job'),
    body: defineText(
      'Start it, tick off the checklist, add photos and mark it done. If something is broken or missing, report an issue and your host is told.',
    ),
  },
  {
    icon: 'cart-outline',
    tone: 'amber',
    title: defineText('Count the stock'),
    body: defineText(
      'Tap − or + beside an item. Whatever runs low goes on the team’s shopping list by itself.',
    ),
  },
  {
    icon: 'notifications-outline',
    tone: 'pink',
    title: defineText('Hear about changes'),
    body: defineText(
      'Innlet writes when a job for today or tomorrow changes. Choose email or SMS in your profile, at the top of Settings.',
    ),
  },
  {
    icon: 'eye-off-outline',
    tone: 'violet',
    title: defineText('Missing an apartment or a guest’s details?'),
    body: defineText('Your host chooses what you see. Ask them to change your access.'),
  },
];

const OWNER_TOPIC = {
  icon: 'key-outline',
  tone: 'amber',
  title: defineText('What only you can do'),
  body: defineText(
    'As the owner, you alone can hand the workspace over to a manager, or delete it. Both are at the end of Settings.',
  ),
};

const MANAGER_TOPIC = {
  icon: 'key-outline',
  tone: 'amber',
  title: defineText('What stays with the owner'),
  body: defineText(
    'As a manager you can do everything, except edit or change the owner, or delete the workspace.',
  ),
};

const COMMON_TOPICS = [
  {
    icon: 'cloud-offline-outline',
    tone: 'blue',
    title: defineText('Work without a signal'),
    body: defineText(
      'Tasks, stock and the shopping list work offline. Your changes wait on this device and are sent once you’re connected.',
    ),
  },
  {
    icon: 'swap-horizontal',
    tone: 'emerald',
    title: defineText('Work in more than one team'),
    body: defineText(
      'When another host invites your email address, the invite shows under the bell. Move between teams with Switch workspace in Settings.',
    ),
  },
  {
    icon: 'phone-portrait-outline',
    tone: 'grey',
    title: defineText('Lost a phone?'),
    body: defineText(
      'Sign in on any other device, open Linked devices in Settings, and sign the lost one out.',
    ),
  },
];

export const HELP_BY_ROLE = {
  owner: { subtitle: defineText('For owners'), topics: [...HOST_TOPICS, OWNER_TOPIC, ...COMMON_TOPICS] },
  manager: {
    subtitle: defineText('For managers'),
    topics: [...HOST_TOPICS, MANAGER_TOPIC, ...COMMON_TOPICS],
  },
  provider: {
    subtitle: defineText('For cleaners and other providers'),
    topics: [...PROVIDER_TOPICS, ...COMMON_TOPICS],
  },
};
