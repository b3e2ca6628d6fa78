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
    <li>Your messages and records: money, meals, vocabulary, reminders, anniversaries, journal, card draws and game progress.</li>
    <li>Receipt and meal photos that you upload.</li>
    <li>Your subscription’s status and the store’s purchase identifiers. We never receive your card details.</li>
  </ul>
  <p>We also use your IP address to limit repeated sign-in attempts, and it may appear in server logs. Logs hold no messages or sign-in codes.</p>
</section>
<section>
  <h2>How it is used</h2>
  <p>We use your data to sign you in, answer your messages, keep your records and apply your plan’s limits. Messages and photos are analysed on our own server and aren’t sent to an outside AI service.</p>
</section>
<section>
  <h2>Who else is involved</h2>
  <ul>
    <li>Our hosting and email providers store data and deliver sign-in codes for us.</li>
    <li>Apple or Google handles purchases, and receives a random identifier that ties a purchase to your account.</li>
    <li>Voice input uses your phone’s speech recognition, which may send audio to Apple or Google. We receive only the text.</li>
    <li>Our server sends film and book searches and the weather location to outside sources, without your identity. Covers and articles load from their publishers, who see your IP address.</li>
  </ul>
</section>
<section>
  <h2>On your phone</h2>
  <p>The app keeps a copy of your data for offline use and clears it when you sign out. The camera, photo library, microphone and notifications are used only with your permission, which you can withdraw in system settings.</p>
</section>
<section>
  <h2>Keeping and deleting</h2>
  <p>We keep your data while your account exists. A record that you delete leaves your lists at once; the chat message about it, and a technical copy that prevents duplicate saves, can remain until you delete your account.</p>
  <p>Delete your account in Settings, and we erase all your records and photos within 30 days.</p>
</section>
<section>
  <h2>Your rights</h2>
  <p>You can view, correct and delete your records in the app. To request a copy of your data, withdraw consent or raise a concern, write to us. When this policy changes, we update this page and its date.</p>
</section>
{% endblock %}
