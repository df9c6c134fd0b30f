export default {
  templates: {
    confirmation: {
      subject: '{apartment_name}: Ihre Buchung ist bestätigt',
      body: 'Hallo {guest_first_name}, vielen Dank für Ihre Buchung. Ihr Aufenthalt in der Ferienwohnung {apartment_name} ist bestätigt.\n\nAnreise: {checkin_date}, ab {checkin_time} Uhr\nAbreise: {checkout_date}, bis {checkout_time} Uhr\n\nWenn Sie vorab Fragen haben, schreiben Sie uns gern.',
    },
    arrival: {
      subject: '{apartment_name}: Ihre Anreise',
      body: 'Hallo {guest_first_name}, wir freuen uns darauf, Sie in der Ferienwohnung {apartment_name} zu begrüßen.\n\nAnreise: {checkin_date}, ab {checkin_time} Uhr\nAdresse: {address}\nAlles zu Ihrem Aufenthalt: {stay_link}\n\nWann kommen Sie ungefähr an? Gute Reise!',
    },
    doorCode: {
      subject: '{apartment_name}: Ihr Türcode',
      body: 'Hallo {guest_first_name}, der Türcode für die Ferienwohnung {apartment_name} lautet {door_code}. Ab {checkin_time} Uhr können Sie hinein.\n\nWLAN (Netzwerk / Passwort): {wifi}\n\nFalls es an der Tür nicht klappt, schreiben Sie uns oder rufen Sie gleich an.',
    },
    firstMorning: {
      subject: '{apartment_name}: Ist alles in Ordnung?',
      body: 'Guten Morgen, {guest_first_name}! Wir hoffen, Sie haben gut geschlafen. Ist in der Ferienwohnung {apartment_name} alles in Ordnung? Falls etwas fehlt, sagen Sie uns Bescheid, wir kümmern uns darum.',
    },
    checkOut: {
      subject: '{apartment_name}: Ihre Abreise',
      body: 'Hallo {guest_first_name}, wir hoffen, Sie genießen Ihren Aufenthalt.\n\nAbreise: {checkout_date}, bis {checkout_time} Uhr\n\nBitte schließen Sie vorher die Fenster, schalten Sie das Licht aus und legen Sie die Schlüssel an ihren Platz zurück. Vielen Dank!',
    },
    thanks: {
      subject: '{apartment_name}: Danke für Ihren Besuch',
      body: 'Hallo {guest_first_name}, vielen Dank für Ihren Aufenthalt in der Ferienwohnung {apartment_name}. Schön, dass Sie bei uns waren! Über eine Bewertung würden wir uns sehr freuen. Sie sind jederzeit wieder willkommen.',
    },
  },
  replies: {
    welcome: 'Sehr gern! Schreiben Sie uns jederzeit.',
    checking: 'Danke für Ihre Nachricht. Wir sehen nach und melden uns gleich.',
    yes: 'Ja, natürlich. Das ist gar kein Problem.',
    no: 'Das ist diesmal leider nicht möglich.',
    sorry: 'Bitte entschuldigen Sie die Unannehmlichkeiten. Danke für Ihre Geduld.',
    call: 'Dürfen wir Sie kurz anrufen?',
    arrivalTime: 'Wann kommen Sie ungefähr an?',
    checkInTime: 'Der Check-in ist ab {checkin_time} Uhr möglich.',
    earlyYes: 'Gute Nachrichten: Sie können früher einchecken. Welche Uhrzeit passt Ihnen?',
    earlyNo:
      'Leider brauchen wir die Zeit, um die Wohnung vorzubereiten. Sie ist ab {checkin_time} Uhr bezugsfertig.',
    bags: 'Natürlich können Sie Ihr Gepäck vor dem Check-in abstellen. Wann möchten Sie es bringen?',
    lateArrival:
      'Eine späte Anreise ist kein Problem. Geben Sie uns einfach Bescheid, wenn Sie unterwegs sind.',
    address: 'Hier ist die Adresse: {address}',
    doorCode: 'Der Türcode lautet {door_code}.',
    ready: 'Die Wohnung ist fertig. Kommen Sie, wann Sie möchten!',
    wifi: 'WLAN (Netzwerk / Passwort): {wifi}',
    router:
      'Könnten Sie den Router 30 Sekunden vom Strom trennen und wieder einstecken? Melden Sie sich bitte, falls das WLAN nach ein paar Minuten noch nicht geht.',
    allWell: 'Hallo {guest_first_name}, ist in der Wohnung alles in Ordnung?',
    photo: 'Könnten Sie uns ein Foto schicken, damit wir sehen, was los ist?',
    onOurWay: 'Es ist schon jemand unterwegs, um Ihnen zu helfen.',
    mayEnter: 'Dürfen wir in die Wohnung kommen und uns das ansehen? Wann passt es Ihnen?',
    fixed: 'Jetzt sollte es wieder funktionieren. Melden Sie sich bitte, falls es noch einmal vorkommt.',
    towels: 'Wir bringen Ihnen gern frische Handtücher und Bettwäsche. Wann passt es Ihnen?',
    quiet: 'Könnten Sie bitte etwas leiser sein, vor allem nachts? Die Nachbarn werden es Ihnen danken.',
    checkOutTime: 'Der Check-out ist bis {checkout_time} Uhr.',
    lateYes: 'Ja, Sie können später auschecken. Wann möchten Sie abreisen?',
    lateNo:
      'Ein später Check-out ist diesmal leider nicht möglich. Die Wohnung muss bis {checkout_time} Uhr frei sein.',
    leftBehind: 'Wir haben in der Wohnung etwas von Ihnen gefunden. Wie können wir es Ihnen zukommen lassen?',
    safeJourney: 'Danke, dass Sie bei uns waren, {guest_first_name}. Gute Reise!',
    review: 'Wenn es Ihnen bei uns gefallen hat, freuen wir uns sehr über eine Bewertung.',
  },
};
