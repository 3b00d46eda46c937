/** The mail that accounts send, in each language. */
import sql from "sql-template-tag";

const WORDING = {
	en: {
		magicLink: () => ({
			subject: "Your link to sign in to Hotel Ops",
			opening: "Open this link to sign in to Hotel Ops:",
			closing: "It works once, for 10 minutes. If you did not ask for it, ignore this message.",
		}),
		invite: (organisation) => ({
			subject: `Join ${organisation} on Hotel Ops`,
			opening: `You are invited to join ${organisation} on Hotel Ops. Open this link to accept:`,
			closing: "It works once, for 7 days.",
		}),
	},
	es: {
		magicLink: () => ({
			subject: "Tu enlace para entrar en Hotel Ops",
			opening: "Abre este enlace para iniciar sesión en Hotel Ops:",
			closing: "Sirve una sola vez, durante 10 minutos. Si no lo pediste, ignora este mensaje.",
		}),
		invite: (organisation) => ({
			subject: `Únete a ${organisation} en Hotel Ops`,
			opening: `Te han invitado a unirte a ${organisation} en Hotel Ops. Abre este enlace para aceptar:`,
			closing: "Sirve una sola vez, durante 7 días.",
		}),
	},
	fr: {
		magicLink: () => ({
			subject: "Votre lien de connexion à Hotel Ops",
			opening: "Ouvrez ce lien pour vous connecter à Hotel Ops :",
			closing: "Il ne sert qu’une fois, pendant 10 minutes. Si vous ne l’avez pas demandé, ignorez ce message.",
		}),
		invite: (organisation) => ({
			subject: `Rejoignez ${organisation} sur Hotel Ops`,
			opening: `Vous avez reçu une invitation à rejoindre ${organisation} sur Hotel Ops. Ouvrez ce lien pour l’accepter :`,
			closing: "Il ne sert qu’une fois, pendant 7 jours.",
		}),
	},
};

const letter = (to, url, { subject, opening, closing }) => ({
	to,
	subject,
	text: `${opening}\n\n${url}\n\n${closing}`,
});

export const magicLinkLetter = ({ to, language, url }) => letter(to, url, WORDING[language].magicLink());

/** The organisation's name is kept to one line, so that it cannot pass for a header or a paragraph of ours. */
export const inviteLetter = ({ to, language, url, organisation }) =>
	letter(to, url, WORDING[language].invite(organisation.replace(/[\s\p{Cc}]+/gu, " ")));

/** The address of one of the app's screens. Browsers send no fragment, so the token reaches no proxy's log. */
export const linkTo = ({ publicUrl }, screen, token) => `${publicUrl}/app/${screen}#token=${token}`;

/** The language chosen by the user with this address, if there is one. */
export async function languageOf(owner, email) {
	const member = await owner.first(sql`
		select language from members m join users u on u.id = m.user_id where u.email = ${email} order by m.created_at`);
	return member?.language;
}
