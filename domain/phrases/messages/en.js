export default {
  templates: {
    confirmation: {
      subject: 'Your booking at {apartment_name} is confirmed',
      body: 'Hello {guest_first_name}, thank you for booking {apartment_name}. Your stay is confirmed.\n\nCheck-in: {checkin_date}, from {checkin_time}\nCheck-out: {checkout_date}, by {checkout_time}\n\nIf you have any questions before you travel, just write to us.',
    },
    arrival: {
      subject: 'Your arrival at {apartment_name}',
      body: 'Hello {guest_first_name}, we look forward to welcoming you to {apartment_name}.\n\nCheck-in: {checkin_date}, from {checkin_time}\nAddress: {address}\nEverything for your stay: {stay_link}\n\nRoughly what time will you arrive? Have a good trip!',
    },
    doorCode: {
      subject: 'Your door code for {apartment_name}',
      body: 'Hello {guest_first_name}, the door code for {apartment_name} is {door_code}. You can let yourself in from {checkin_time}.\n\nWifi (network / password): {wifi}\n\nIf you have any trouble getting in, write or call us straight away.',
    },
    firstMorning: {
      subject: 'Is all well at {apartment_name}?',
      body: 'Good morning, {guest_first_name}! We hope you slept well. Is everything as it should be at {apartment_name}? If anything is missing, tell us and we will take care of it.',
    },
    checkOut: {
      subject: 'Checking out of {apartment_name}',
      body: 'Hello {guest_first_name}, we hope you are enjoying your stay.\n\nCheck-out: {checkout_date}, by {checkout_time}\n\nBefore you go, please close the windows, switch off the lights and leave any keys where you found them. Thank you!',
    },
    thanks: {
      subject: 'Thank you for staying at {apartment_name}',
      body: 'Thank you for staying at {apartment_name}, {guest_first_name}. It was a pleasure to have you. If you have a minute, a review would mean a lot to us. You are welcome back any time!',
    },
  },
  replies: {
    welcome: "You're very welcome! Write to us any time.",
    checking: "Thanks for your message. We'll check and get back to you shortly.",
    yes: "Yes, of course. That's no problem at all.",
    no: "We're sorry, but that won't be possible this time.",
    sorry: "We're very sorry for the trouble. Thank you for your patience.",
    call: 'May we give you a quick call?',
    arrivalTime: 'Roughly what time do you expect to arrive?',
    checkInTime: 'Check-in is from {checkin_time}.',
    earlyYes: 'Good news: you can check in early. What time would suit you?',
    earlyNo: "We're sorry, we need the time to prepare the apartment. It will be ready from {checkin_time}.",
    bags: 'Of course, you can leave your bags before check-in. What time would you bring them?',
    lateArrival: "Arriving late is no problem. Just let us know when you're on your way.",
    address: 'Here is the address: {address}',
    doorCode: 'The door code is {door_code}.',
    ready: 'The apartment is ready. Come whenever you like!',
    wifi: 'Wifi (network / password): {wifi}',
    router:
      "Could you unplug the router for 30 seconds and plug it back in? Tell us if the wifi isn't back in a few minutes.",
    allWell: 'Hello {guest_first_name}, is everything all right in the apartment?',
    photo: "Could you send us a photo, so we can see what's wrong?",
    onOurWay: 'Someone is on the way to help you.',
    mayEnter: 'May we come into the apartment to take a look? What time would suit you?',
    fixed: 'It should be working now. Please tell us if it happens again.',
    towels: "We'll gladly bring fresh towels and bed linen. When would suit you?",
    quiet: 'Could you please keep the noise down, especially at night? The neighbours will be grateful.',
    checkOutTime: 'Check-out is by {checkout_time}.',
    lateYes: 'Yes, you can check out later. What time would you like to leave?',
    lateNo:
      "We're sorry, we can't offer a late check-out this time. We need the apartment by {checkout_time}.",
    leftBehind: 'We found something you left in the apartment. How can we get it back to you?',
    safeJourney: 'Thank you for staying with us, {guest_first_name}. Have a safe journey!',
    review: "If you enjoyed your stay, we'd be very grateful for a review.",
  },
};
