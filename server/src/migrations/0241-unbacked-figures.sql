ALTER TABLE chat_turns ADD "unbackedFigures" text[] NOT NULL DEFAULT '{}';
