import { isLinkPreviewAgent } from './count-view';

test.each([
  'Slackbot-LinkExpanding 1.0 (+https://api.slack.com/robots)',
  'WhatsApp/2.24.1.78 A',
  'TelegramBot (like TwitterBot)',
  'Mozilla/5.0 (compatible; Discordbot/2.0; +https://discordapp.com)',
  'Mozilla/5.0 (Macintosh) Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0',
  'Mozilla/5.0 (Windows NT 6.1; WOW64) SkypeUriPreview Preview/0.5',
  'LinkedInBot/1.0 (compatible; Mozilla/5.0)',
])('%s is a link preview', (userAgent) => {
  expect(isLinkPreviewAgent(userAgent)).toBe(true);
});

test.each([
  'curl/8.5.0',
  'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 HeadlessChrome/140.0.0.0 Safari/537.36',
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Mobile/15E148 [LinkedInApp]/9.30',
  'Mozilla/5.0 (Linux; Android 14) Chrome/130.0 Mobile Safari/537.36 Telegram-Android/11.2',
  'Mozilla/5.0 (Linux; Android 12; CUBOT) Chrome/130.0 Mobile Safari/537.36',
  '',
])('"%s" is a viewer', (userAgent) => {
  expect(isLinkPreviewAgent(userAgent)).toBe(false);
});
