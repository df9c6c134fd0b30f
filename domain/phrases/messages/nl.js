export default {
  templates: {
    confirmation: {
      subject: 'Je boeking bij {apartment_name} is bevestigd',
      body: 'Hallo {guest_first_name}, bedankt voor je boeking bij {apartment_name}. Je verblijf is bevestigd.\n\nInchecken: {checkin_date}, vanaf {checkin_time} uur\nUitchecken: {checkout_date}, uiterlijk {checkout_time} uur\n\nHeb je vooraf nog vragen? Stuur ons gerust een bericht.',
    },
    arrival: {
      subject: 'Je aankomst bij {apartment_name}',
      body: 'Hallo {guest_first_name}, we kijken ernaar uit je te verwelkomen in {apartment_name}.\n\nInchecken: {checkin_date}, vanaf {checkin_time} uur\nAdres: {address}\nAlles over je verblijf: {stay_link}\n\nHoe laat denk je ongeveer aan te komen? Goede reis!',
    },
    doorCode: {
      subject: 'Je deurcode voor {apartment_name}',
      body: 'Hallo {guest_first_name}, de deurcode van {apartment_name} is {door_code}. Je kunt vanaf {checkin_time} uur naar binnen.\n\nWifi (netwerk / wachtwoord): {wifi}\n\nLukt het niet om binnen te komen? Stuur een bericht of bel ons meteen.',
    },
    firstMorning: {
      subject: 'Alles naar wens in {apartment_name}?',
      body: 'Goedemorgen {guest_first_name}! Hopelijk heb je lekker geslapen. Is alles naar wens in {apartment_name}? Als er iets ontbreekt, laat het ons weten, dan regelen we het.',
    },
    checkOut: {
      subject: 'Je vertrek uit {apartment_name}',
      body: 'Hallo {guest_first_name}, we hopen dat je geniet van je verblijf.\n\nUitchecken: {checkout_date}, uiterlijk {checkout_time} uur\n\nWil je voor vertrek de ramen sluiten, het licht uitdoen en de sleutels terugleggen waar je ze vond? Dank je wel!',
    },
    thanks: {
      subject: 'Bedankt voor je verblijf in {apartment_name}',
      body: 'Bedankt voor je verblijf in {apartment_name}, {guest_first_name}. Fijn dat je er was! Als je even tijd hebt, zijn we erg blij met een recensie. Je bent altijd weer welkom.',
    },
  },
  replies: {
    welcome: 'Graag gedaan! Je mag ons altijd een bericht sturen.',
    checking: 'Bedankt voor je bericht. We zoeken het uit en laten het je snel weten.',
    yes: 'Ja, natuurlijk. Geen enkel probleem.',
    no: 'Dat lukt deze keer helaas niet.',
    sorry: 'Onze excuses voor het ongemak. Bedankt voor je geduld.',
    call: 'Mogen we je even bellen?',
    arrivalTime: 'Hoe laat denk je ongeveer aan te komen?',
    checkInTime: 'Inchecken kan vanaf {checkin_time} uur.',
    earlyYes: 'Goed nieuws: je kunt eerder inchecken. Hoe laat komt het je uit?',
    earlyNo:
      'Helaas hebben we die tijd nodig om het appartement in orde te maken. Het is klaar vanaf {checkin_time} uur.',
    bags: 'Natuurlijk, je kunt je bagage voor het inchecken afgeven. Hoe laat wil je die brengen?',
    lateArrival: 'Laat aankomen is geen probleem. Laat het ons even weten als je onderweg bent.',
    address: 'Dit is het adres: {address}',
    doorCode: 'De deurcode is {door_code}.',
    ready: 'Het appartement is klaar. Kom wanneer je wilt!',
    wifi: 'Wifi (netwerk / wachtwoord): {wifi}',
    router:
      'Wil je de stekker van de router er 30 seconden uit halen en er dan weer in steken? Laat het weten als de wifi het na een paar minuten nog niet doet.',
    allWell: 'Hallo {guest_first_name}, is alles naar wens in het appartement?',
    photo: 'Kun je ons een foto sturen? Dan zien we wat er aan de hand is.',
    onOurWay: 'Er is iemand onderweg om je te helpen.',
    mayEnter: 'Mogen we even in het appartement komen kijken? Hoe laat komt het je uit?',
    fixed: 'Het zou nu weer moeten werken. Laat het ons weten als het opnieuw gebeurt.',
    towels: 'We brengen graag schone handdoeken en schoon beddengoed. Wanneer komt het je uit?',
    quiet: "Wil je het wat rustiger houden, vooral 's nachts? De buren zullen je dankbaar zijn.",
    checkOutTime: 'Uitchecken kan tot {checkout_time} uur.',
    lateYes: 'Ja, je kunt later uitchecken. Hoe laat wil je vertrekken?',
    lateNo:
      'Later uitchecken kan deze keer helaas niet. Het appartement moet om {checkout_time} uur vrij zijn.',
    leftBehind: 'We hebben iets van je gevonden in het appartement. Hoe kunnen we het je terugbezorgen?',
    safeJourney: 'Bedankt voor je verblijf, {guest_first_name}. Goede reis!',
    review: 'Heb je een fijn verblijf gehad? Dan zijn we erg blij met een recensie.',
  },
};
