/** Text without case, accents or separators, so that "sao paulo" finds "America/Sao_Paulo". */
export const fold = (text) =>
	text
		.normalize("NFD")
		.replace(/[\u0300-\u036f\s_/-]/g, "")
		.toLowerCase();
