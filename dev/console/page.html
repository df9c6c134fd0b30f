<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Innlet dev console</title>
    <link rel="icon" href="/dev/icon.png" />
    <link rel="stylesheet" href="/dev/page.css" />
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <header>
      <img src="/dev/icon.png" alt="" />
      <div>
        <h1>Innlet dev console</h1>
        <p>Local stand-ins take every message. Nothing leaves this machine.</p>
      </div>
    </header>
    <p id="problem" role="alert" hidden></p>
    <main>
      <div>
        <h2>Open the app as</h2>
        <div id="logins" class="card"></div>
        <h2>Answer as a guest</h2>
        <form id="answer" class="card">
          <div class="pair">
            <label
              >Guest
              <select name="guest"></select
            ></label>
            <label
              >Channel
              <select name="channel">
                <option value="messenger">WhatsApp</option>
                <option value="sms">SMS</option>
                <option value="email">Email</option>
                <option value="platform">Their platform</option>
              </select>
            </label>
          </div>
          <label>Message <textarea name="body" rows="2" dir="auto"></textarea></label>
          <label>Photo or file <input type="file" name="file" /></label>
          <button>Send as the guest</button>
        </form>
        <h2>Change a booking in Smoobu</h2>
        <form id="booking" class="card">
          <label
            >Booking
            <select name="booking"></select
          ></label>
          <div class="pair">
            <label
              >Property
              <select name="propertyId"></select
            ></label>
            <label
              >Source
              <select name="source">
                <option value="platformA">Airbnb</option>
                <option value="platformB">Booking.com</option>
                <option value="direct">Direct</option>
                <option value="other">Other</option>
              </select></label
            >
          </div>
          <div class="pair">
            <label>Guest name <input name="guestName" required /></label>
            <label>Language <input name="guestLanguage" maxlength="2" /></label>
          </div>
          <div class="pair">
            <label>Check-in <input type="date" name="checkIn" required /></label>
            <label>Check-out <input type="date" name="checkOut" required /></label>
          </div>
          <button name="save"></button>
          <button name="cancel" type="button" class="danger">Cancel booking</button>
        </form>
        <details>
          <summary>Stand-in credentials, for trying Settings</summary>
          <pre id="credentials" class="card"></pre>
        </details>
      </div>
      <div>
        <h2>Sent and received</h2>
        <div id="activity" class="card"></div>
      </div>
    </main>
  </body>
</html>
