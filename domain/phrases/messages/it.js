export default {
  templates: {
    confirmation: {
      subject: '{apartment_name}: la tua prenotazione è confermata',
      body: 'Ciao {guest_first_name}, grazie per aver scelto {apartment_name}. Il tuo soggiorno è confermato.\n\nCheck-in: {checkin_date}, dalle {checkin_time}\nCheck-out: {checkout_date}, entro le {checkout_time}\n\nPer qualsiasi domanda prima del viaggio, scrivici pure.',
    },
    arrival: {
      subject: '{apartment_name}: il tuo arrivo',
      body: "Ciao {guest_first_name}, non vediamo l'ora di accoglierti nell'appartamento {apartment_name}.\n\nCheck-in: {checkin_date}, dalle {checkin_time}\nIndirizzo: {address}\nTutto per il tuo soggiorno: {stay_link}\n\nVerso che ora pensi di arrivare? Buon viaggio!",
    },
    doorCode: {
      subject: '{apartment_name}: il codice della porta',
      body: 'Ciao {guest_first_name}, il codice della porta di {apartment_name} è {door_code}. Puoi entrare dalle {checkin_time}.\n\nWifi (rete / password): {wifi}\n\nSe hai difficoltà a entrare, scrivici o chiamaci subito.',
    },
    firstMorning: {
      subject: '{apartment_name}: va tutto bene?',
      body: "Buongiorno {guest_first_name}! Speriamo che tu abbia dormito bene. È tutto a posto nell'appartamento {apartment_name}? Se manca qualcosa, faccelo sapere e ci pensiamo noi.",
    },
    checkOut: {
      subject: '{apartment_name}: la tua partenza',
      body: 'Ciao {guest_first_name}, speriamo che il soggiorno stia andando bene.\n\nCheck-out: {checkout_date}, entro le {checkout_time}\n\nPrima di partire, per favore chiudi le finestre, spegni le luci e lascia le chiavi dove le hai trovate. Grazie!',
    },
    thanks: {
      subject: 'Grazie per aver scelto {apartment_name}',
      body: 'Grazie per aver scelto {apartment_name}, {guest_first_name}. È stato un piacere ospitarti. Se hai un minuto, una recensione per noi conta molto. Torna quando vuoi!',
    },
  },
  replies: {
    welcome: 'Figurati! Scrivici quando vuoi.',
    checking: 'Grazie per il messaggio. Controlliamo e ti rispondiamo a breve.',
    yes: 'Sì, certo. Nessun problema.',
    no: 'Ci dispiace, questa volta non è possibile.',
    sorry: 'Ci scusiamo molto per il disagio. Grazie per la pazienza.',
    call: 'Possiamo chiamarti un momento?',
    arrivalTime: 'Verso che ora pensi di arrivare?',
    checkInTime: 'Il check-in è a partire dalle {checkin_time}.',
    earlyYes: 'Buone notizie: puoi fare il check-in in anticipo. A che ora ti andrebbe bene?',
    earlyNo:
      "Ci dispiace, ci serve quel tempo per preparare l'appartamento. Sarà pronto dalle {checkin_time}.",
    bags: 'Certo, puoi lasciare i bagagli prima del check-in. A che ora li porteresti?',
    lateArrival: "Se arrivi tardi non c'è problema. Avvisaci quando sei per strada.",
    address: "Ecco l'indirizzo: {address}",
    doorCode: 'Il codice della porta è {door_code}.',
    ready: "L'appartamento è pronto. Vieni quando vuoi!",
    wifi: 'Wifi (rete / password): {wifi}',
    router:
      'Puoi staccare il router dalla corrente per 30 secondi e poi ricollegarlo? Se il wifi non torna in pochi minuti, avvisaci.',
    allWell: "Ciao {guest_first_name}, va tutto bene nell'appartamento?",
    photo: 'Puoi mandarci una foto, così vediamo qual è il problema?',
    onOurWay: 'Sta arrivando qualcuno ad aiutarti.',
    mayEnter: "Possiamo entrare nell'appartamento per dare un'occhiata? A che ora ti va bene?",
    fixed: 'Ora dovrebbe funzionare. Avvisaci se succede di nuovo.',
    towels: 'Ti portiamo volentieri asciugamani e lenzuola puliti. Quando ti va bene?',
    quiet: 'Potresti evitare i rumori, soprattutto di notte? I vicini te ne saranno grati.',
    checkOutTime: 'Il check-out è entro le {checkout_time}.',
    lateYes: 'Sì, puoi fare il check-out più tardi. A che ora vorresti partire?',
    lateNo:
      "Ci dispiace, questa volta non possiamo posticipare il check-out. L'appartamento va liberato entro le {checkout_time}.",
    leftBehind:
      "Abbiamo trovato una cosa che hai dimenticato nell'appartamento. Come possiamo fartela avere?",
    safeJourney: 'Grazie per aver soggiornato da noi, {guest_first_name}. Buon viaggio!',
    review: 'Se il soggiorno ti è piaciuto, una recensione ci farebbe molto piacere.',
  },
};
