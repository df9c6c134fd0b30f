import { createSelector } from '@reduxjs/toolkit';
import { SENDER_KINDS } from '#domain/records/connections.js';
import { isAutomatic } from '#domain/rules/schedule.js';
import { defineText } from '@/locales';
import { selectMe, selectWorkspace } from '@/store/selectors/account';
import { selectApartmentsByName } from '@/store/selectors/apartments';
import { selectRecords } from '@/store/selectors/records';

export const selectNeedsOnboarding = (state) =>
  selectMe(state).role === 'owner' &&
  !selectWorkspace(state).onboardingCompleted &&
  selectRecords(state, 'apartments').length === 0;

/** The steps to the first automatic message: `{ title, detail, subject, icon, done, route }`. None without an apartment. */
export const selectSetupSteps = createSelector(
  selectApartmentsByName,
  (state) => selectRecords(state, 'templates'),
  // The platform channel does not count, because it cannot reach the guests of direct bookings.
  (state) => selectWorkspace(state).connectedChannels.some((channel) => SENDER_KINDS.includes(channel)),
  (allApartments, templates, hasSender) => {
    const apartments = allApartments.filter(({ archived }) => !archived);
    if (apartments.length === 0) return [];
    const withoutAccess = apartments.find(
      ({ doorCode, accessInstructions }) => !doorCode && !accessInstructions,
    );
    return [
      { title: defineText('Add your apartments'), icon: 'home-outline', done: true },
      {
        title: defineText('Say how guests get in'),
        detail: defineText('A door code or instructions for each apartment'),
        subject: withoutAccess?.name,
        icon: 'key-outline',
        done: !withoutAccess,
        route: ['apartment-form', { id: withoutAccess?.id }],
      },
      {
        title: defineText('Connect a way to reach guests'),
        detail: defineText('WhatsApp, SMS or your own email'),
        icon: 'chatbubbles-outline',
        done: hasSender,
        route: ['settings'],
      },
      {
        title: defineText('Turn on an automatic message'),
        detail: defineText('Ready-made, in twelve languages'),
        icon: 'flash-outline',
        done: templates.some(isAutomatic),
        route: ['template-library'],
      },
    ];
  },
);
