export default {
  templates: {
    confirmation: {
      subject: '{apartment_name}: rezerwacja potwierdzona',
      body: 'Dzień dobry, {guest_first_name}! Dziękujemy za rezerwację apartamentu {apartment_name}. Pobyt jest potwierdzony.\n\nZameldowanie: {checkin_date}, od godz. {checkin_time}\nWymeldowanie: {checkout_date}, do godz. {checkout_time}\n\nW razie pytań przed podróżą prosimy śmiało pisać.',
    },
    arrival: {
      subject: '{apartment_name}: informacje o przyjeździe',
      body: 'Dzień dobry, {guest_first_name}! Czekamy na Państwa w apartamencie {apartment_name}.\n\nZameldowanie: {checkin_date}, od godz. {checkin_time}\nAdres: {address}\nWszystko o pobycie: {stay_link}\n\nO której mniej więcej planują Państwo przyjazd? Dobrej podróży!',
    },
    doorCode: {
      subject: '{apartment_name}: kod do drzwi',
      body: 'Dzień dobry, {guest_first_name}! Kod do drzwi apartamentu {apartment_name} to {door_code}. Można wejść od godz. {checkin_time}.\n\nWi-Fi (sieć / hasło): {wifi}\n\nW razie kłopotów z wejściem prosimy od razu napisać lub zadzwonić.',
    },
    firstMorning: {
      subject: '{apartment_name}: czy wszystko w porządku?',
      body: 'Dzień dobry, {guest_first_name}! Mamy nadzieję, że noc minęła spokojnie. Czy w apartamencie {apartment_name} wszystko jest w porządku? Jeśli czegoś brakuje, prosimy dać znać, a zajmiemy się tym.',
    },
    checkOut: {
      subject: '{apartment_name}: wymeldowanie',
      body: 'Dzień dobry, {guest_first_name}! Mamy nadzieję, że pobyt mija przyjemnie.\n\nWymeldowanie: {checkout_date}, do godz. {checkout_time}\n\nPrzed wyjściem prosimy zamknąć okna, zgasić światła i odłożyć klucze na miejsce. Dziękujemy!',
    },
    thanks: {
      subject: '{apartment_name}: dziękujemy za pobyt',
      body: 'Dzień dobry, {guest_first_name}! Dziękujemy za pobyt w apartamencie {apartment_name}. Miło było Państwa gościć. Będziemy bardzo wdzięczni za krótką opinię. Zapraszamy ponownie!',
    },
  },
  replies: {
    welcome: 'Bardzo proszę! Można do nas pisać w każdej chwili.',
    checking: 'Dziękujemy za wiadomość. Sprawdzimy to i wkrótce odpowiemy.',
    yes: 'Tak, oczywiście. To żaden problem.',
    no: 'Przykro nam, tym razem nie będzie to możliwe.',
    sorry: 'Bardzo przepraszamy za niedogodności. Dziękujemy za cierpliwość.',
    call: 'Czy możemy na chwilę zadzwonić?',
    arrivalTime: 'O której mniej więcej planują Państwo przyjazd?',
    checkInTime: 'Zameldowanie jest możliwe od godz. {checkin_time}.',
    earlyYes: 'Dobra wiadomość: można zameldować się wcześniej. Która godzina Państwu odpowiada?',
    earlyNo:
      'Niestety potrzebujemy tego czasu na przygotowanie apartamentu. Będzie gotowy od godz. {checkin_time}.',
    bags: 'Oczywiście, bagaże można zostawić przed zameldowaniem. O której chcą je Państwo przywieźć?',
    lateArrival: 'Późny przyjazd to żaden problem. Prosimy tylko dać znać, gdy będą Państwo w drodze.',
    address: 'Oto adres: {address}',
    doorCode: 'Kod do drzwi to {door_code}.',
    ready: 'Apartament jest już gotowy. Zapraszamy!',
    wifi: 'Wi-Fi (sieć / hasło): {wifi}',
    router:
      'Prosimy odłączyć router od prądu na 30 sekund i podłączyć go ponownie. Jeśli Wi-Fi nie wróci po kilku minutach, prosimy dać znać.',
    allWell: 'Dzień dobry, {guest_first_name}! Czy w apartamencie wszystko w porządku?',
    photo: 'Czy mogą Państwo przesłać zdjęcie? Zobaczymy, co się stało.',
    onOurWay: 'Ktoś już do Państwa jedzie, żeby pomóc.',
    mayEnter: 'Czy możemy wejść do apartamentu, żeby to sprawdzić? Która godzina Państwu odpowiada?',
    fixed: 'Powinno już działać. Prosimy dać znać, jeśli to się powtórzy.',
    towels: 'Chętnie przyniesiemy świeże ręczniki i pościel. Kiedy Państwu pasuje?',
    quiet: 'Uprzejmie prosimy o zachowanie ciszy, zwłaszcza w nocy. Sąsiedzi będą wdzięczni.',
    checkOutTime: 'Wymeldowanie jest do godz. {checkout_time}.',
    lateYes: 'Tak, można wymeldować się później. O której chcą Państwo wyjechać?',
    lateNo:
      'Niestety tym razem późniejsze wymeldowanie nie jest możliwe. Prosimy zwolnić apartament do godz. {checkout_time}.',
    leftBehind: 'Znaleźliśmy w apartamencie rzecz, którą Państwo zostawili. Jak możemy ją przekazać?',
    safeJourney: 'Dziękujemy za pobyt, {guest_first_name}. Szczęśliwej podróży!',
    review: 'Jeśli pobyt się Państwu podobał, będziemy bardzo wdzięczni za opinię.',
  },
};
