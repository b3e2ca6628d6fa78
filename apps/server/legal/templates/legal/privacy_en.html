{% extends "legal/base.html" %}
{% block title %}Privacy Policy{% endblock %}
{% block content %}
<h1>Privacy Policy</h1>
<p class="date">Updated 10 January 2027</p>
<section class="summary">
  <h2>In short</h2>
  <p>{{ operator_name }} stores what you enter so that Xóm Nhỏ can work for you. We show no advertising, sell no data and don’t track you across other apps.</p>
</section>
<section>
  <h2>What we store</h2>
  <p>All of this is linked to your account:</p>
  <ul>
    <li>Your email address, display name, language, time zone and chosen assistants.</li>
    <li>Your chat messages and the assistants’ replies.</li>
    <li>Transactions, budgets, debts and split bills, with any names of other people that you type, and the categories that you choose for items.</li>
    <li>Meals and their estimates, journal entries and moods, reminders and anniversaries.</li>
    <li>Vocabulary progress, card draws and your flower-shop game.</li>
    <li>Receipt and meal photos that you upload, without their location or camera details. Only your account can open them, and a photo that we can’t read is deleted at once.</li>
    <li>Your subscription’s plan, status and dates, and the store’s purchase identifiers. We never receive your card details.</li>
  </ul>
  <p>We also use your IP address to limit repeated sign-in attempts, and it may appear in server logs. Logs hold no messages, searches or sign-in codes. The app doesn’t read your location or contacts.</p>
</section>
<section>
  <h2>How it is used</h2>
  <p>We use your data to sign you in, answer your messages, keep your records and apply your plan’s limits. Messages and photos are analysed on our own server and aren’t sent to an outside AI service.</p>
</section>
<section>
  <h2>Who else is involved</h2>
  <ul>
    <li>Our hosting and email providers store data and deliver sign-in codes for us.</li>
    <li>Apple or Google handles purchases, and receives a random identifier that ties a purchase to your account, never your email address.</li>
    <li>Voice input uses your phone’s speech recognition, which may send audio to Apple or Google. We receive only the text.</li>
    <li>Our server sends film and book searches to Wikidata, Wikipedia and Open Library, and the coordinates of the town that you choose to MET Norway, without your identity. Covers and articles load from their publishers, who see your IP address.</li>
  </ul>
</section>
<section>
  <h2>On your phone</h2>
  <p>The app keeps a copy of your data for offline use and clears it when you sign out. A photo waiting to upload stays on the phone until it is sent, and may be included in the phone’s backup. Your latest CSV export stays in the app’s cache until the next one. The camera, photo library, microphone and notifications are used only with your permission, which you can withdraw in system settings.</p>
</section>
<section>
  <h2>Keeping and deleting</h2>
  <p>We keep your data while your account exists. A record that you delete leaves your lists at once. A deleted transaction is kept for about a day so that you can undo. Uploaded photos, chat messages and replies that mention a record, your category choices, and a technical copy that prevents duplicate saves, can remain until you delete your account.</p>
  <p>Delete your account in Settings or on the <a href="delete-account?locale=en">account deletion page</a>. Access ends at once, and we erase all your records and photos, backups included, within 30 days. This doesn’t cancel a store subscription.</p>
  <p>Afterwards we keep a random account number, so that restoring a backup can’t bring the account back, and the store’s purchase record with no link to you, so that you can restore the purchase. Notifications from the store are kept for 60 days.</p>
</section>
<section>
  <h2>Your rights</h2>
  <p>You can view, correct and delete your records in the app, and export your transactions. To request a copy of your data, withdraw consent or raise a concern, write to us. When this policy changes, we update this page and its date.</p>
</section>
{% endblock %}
