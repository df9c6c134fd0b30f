export default {
  templates: {
    confirmation: {
      subject: '{apartment_name} : votre réservation est confirmée',
      body: "Bonjour {guest_first_name}, merci d'avoir choisi {apartment_name}. Votre séjour est confirmé.\n\nArrivée : {checkin_date}, à partir de {checkin_time}\nDépart : {checkout_date}, avant {checkout_time}\n\nSi vous avez la moindre question d'ici là, écrivez-nous.",
    },
    arrival: {
      subject: '{apartment_name} : votre arrivée',
      body: 'Bonjour {guest_first_name}, nous avons hâte de vous accueillir dans notre appartement {apartment_name}.\n\nArrivée : {checkin_date}, à partir de {checkin_time}\nAdresse : {address}\nTout pour votre séjour : {stay_link}\n\nVers quelle heure pensez-vous arriver ? Bon voyage !',
    },
    doorCode: {
      subject: "{apartment_name} : votre code d'entrée",
      body: "Bonjour {guest_first_name}, le code de la porte de l'appartement {apartment_name} est le {door_code}. Vous pouvez entrer à partir de {checkin_time}.\n\nWifi (réseau / mot de passe) : {wifi}\n\nAu moindre souci pour entrer, écrivez-nous ou appelez-nous sans attendre.",
    },
    firstMorning: {
      subject: '{apartment_name} : tout se passe bien ?',
      body: "Bonjour {guest_first_name} ! Nous espérons que vous avez bien dormi. Tout va bien dans l'appartement {apartment_name} ? S'il vous manque quoi que ce soit, dites-le-nous et nous nous en occuperons.",
    },
    checkOut: {
      subject: '{apartment_name} : votre départ',
      body: 'Bonjour {guest_first_name}, nous espérons que votre séjour se passe bien.\n\nDépart : {checkout_date}, avant {checkout_time}\n\nAvant de partir, pensez à fermer les fenêtres, à éteindre les lumières et à laisser les clés là où vous les avez trouvées. Merci !',
    },
    thanks: {
      subject: '{apartment_name} : merci pour votre séjour',
      body: "Merci d'avoir choisi {apartment_name}, {guest_first_name}. Ce fut un plaisir de vous recevoir. Si vous avez une minute, votre avis nous serait précieux. Revenez quand vous voulez !",
    },
  },
  replies: {
    welcome: 'Avec plaisir ! Écrivez-nous quand vous voulez.',
    checking: 'Merci pour votre message. Nous vérifions et revenons vers vous rapidement.',
    yes: 'Oui, bien sûr. Aucun problème.',
    no: 'Nous sommes désolés, ce ne sera pas possible cette fois-ci.',
    sorry: 'Toutes nos excuses pour ce désagrément. Merci de votre patience.',
    call: 'Pouvons-nous vous appeler un instant ?',
    arrivalTime: 'Vers quelle heure pensez-vous arriver ?',
    checkInTime: "L'arrivée se fait à partir de {checkin_time}.",
    earlyYes: 'Bonne nouvelle : vous pouvez arriver plus tôt. Quelle heure vous conviendrait ?',
    earlyNo:
      "Désolés, il nous faut ce temps pour préparer l'appartement. Il sera prêt à partir de {checkin_time}.",
    bags: 'Bien sûr, vous pouvez déposer vos bagages en avance. À quelle heure passeriez-vous ?',
    lateArrival:
      'Une arrivée tardive ne pose aucun problème. Prévenez-nous simplement quand vous serez en route.',
    address: "Voici l'adresse : {address}",
    doorCode: 'Le code de la porte est le {door_code}.',
    ready: "L'appartement est prêt. Venez quand vous voulez !",
    wifi: 'Wifi (réseau / mot de passe) : {wifi}',
    router:
      'Pourriez-vous débrancher la box 30 secondes, puis la rebrancher ? Si le wifi ne revient pas après quelques minutes, dites-le-nous.',
    allWell: "Bonjour {guest_first_name}, tout se passe bien dans l'appartement ?",
    photo: 'Pourriez-vous nous envoyer une photo du problème ?',
    onOurWay: "Quelqu'un est en route pour vous aider.",
    mayEnter: "Pouvons-nous entrer dans l'appartement pour regarder cela ? Quelle heure vous conviendrait ?",
    fixed: 'Cela devrait fonctionner maintenant. Prévenez-nous si cela se reproduit.',
    towels:
      'Nous vous apportons volontiers des serviettes et des draps propres. Quel moment vous conviendrait ?',
    quiet: 'Pourriez-vous limiter le bruit, surtout la nuit ? Les voisins vous en seront reconnaissants.',
    checkOutTime: 'Le départ se fait avant {checkout_time}.',
    lateYes: 'Oui, vous pouvez partir plus tard. Quelle heure vous arrangerait ?',
    lateNo:
      "Désolés, un départ tardif n'est pas possible cette fois-ci. L'appartement doit être libéré pour {checkout_time}.",
    leftBehind:
      "Nous avons retrouvé un objet que vous avez oublié dans l'appartement. Comment pouvons-nous vous le rendre ?",
    safeJourney: "Merci d'avoir séjourné chez nous, {guest_first_name}. Bon voyage !",
    review: 'Si votre séjour vous a plu, un avis nous ferait très plaisir.',
  },
};
