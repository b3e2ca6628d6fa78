from django.db import models


class Category(models.TextChoices):
    FOOD = "food"
    TRANSPORT = "transport"
    SHOPPING = "shopping"
    BILLS = "bills"
    HOUSING = "housing"
    HEALTH = "health"
    EDUCATION = "education"
    ENTERTAINMENT = "entertainment"
    FAMILY = "family"
    GIFTS = "gifts"
    SALARY = "salary"
    BONUS = "bonus"
    INVESTMENT = "investment"
    OTHER = "other"
