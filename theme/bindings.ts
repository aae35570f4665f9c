/** The cover tiles' colours, the same by day and night: indigo, madder, pine, persimmon, wisteria and slate. */
export const BINDING_CLOTHS = ['#2B4162', '#8C3B35', '#3F5E4E', '#96602F', '#5D4B73', '#44616B'];

export const TITLE_SLIP = { ground: '#F6F0E1', character: '#26221D', thread: '#F6F0E166' };
